import { EXPORT_LIFETIME_DAYS, type ExportJob } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCreateExport, useLatestExport, useShareExport } from '../../api/exports';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { QuerySection } from '../../components/QuerySection';
import { SectionLabel } from '../../components/SectionLabel';
import { showErrorToast } from '../../components/toastStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ExportStatusCard } from './ExportStatusCard';

export function DataExportScreen(): ReactElement {
  const exportQuery = useLatestExport();
  return (
    <FormScreen
      title="Export your data"
      subtitle={`One JSON file, with a link by email that works for ${EXPORT_LIFETIME_DAYS} days.`}
      footer={exportQuery.data !== undefined && <ExportActions exportJob={exportQuery.data} />}
    >
      <QuerySection query={exportQuery}>
        {(exportJob) => exportJob && <ExportStatusCard exportJob={exportJob} />}
      </QuerySection>
      <View>
        <SectionLabel style={styles.label}>What’s included</SectionLabel>
        <ListRow icon="chatbubble-outline" title="Chats, with every message" />
        <ListRow icon="flag-outline" title="Goals and tasks" />
        <ListRow icon="bulb-outline" title="Memory and saved prompts" />
        <ListRow icon="image-outline" title="Artifacts, and links to your media" />
        <ListRow
          icon="lock-closed-outline"
          title="Private chats are left out"
          color="textSecondary"
        />
      </View>
    </FormScreen>
  );
}

function ExportActions({ exportJob }: { exportJob: ExportJob | null }): ReactElement {
  const isOnline = useIsOnline();
  const creation = useCreateExport();
  const sharing = useShareExport();
  const isReady = exportJob?.status === 'ready';
  const options = { onError: (error: Error) => showErrorToast(error) };
  return (
    <>
      {isReady && (
        <Button
          label="Share file"
          icon="share-outline"
          disabled={!isOnline}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(exportJob.id, options)}
        />
      )}
      <Button
        label={isReady ? 'Export again' : 'Export my data'}
        variant={isReady ? 'outline' : 'primary'}
        disabled={!isOnline || exportJob?.status === 'queued'}
        isLoading={creation.isPending}
        onPress={() => creation.mutate(undefined, options)}
      />
    </>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 0 } });
