import { reportReasonSchema, type ReportReason } from '@keel/core';
import type { ReactElement } from 'react';
import { useReportReply } from '../../../api/messages';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { showErrorToast, showToast } from '../../../components/toastStore';

const REASON_ITEMS: Record<ReportReason, Pick<MenuItem, 'label' | 'icon'>> = {
  harmful: { label: 'Harmful or unsafe', icon: 'warning-outline' },
  offensive: { label: 'Offensive', icon: 'sad-outline' },
  inaccurate: { label: 'Not true', icon: 'close-circle-outline' },
  other: { label: 'Something else', icon: 'ellipsis-horizontal' },
};

interface ReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  messageId: string;
}

export function ReportSheet({ messageId, ...props }: ReportSheetProps): ReactElement {
  const report = useReportReply();

  function reportReply(reason: ReportReason): void {
    report
      .mutateAsync({ messageId, reason })
      .then(() => showToast('Reported. Thank you.'), showErrorToast);
  }

  return (
    <MenuSheet
      {...props}
      title="What’s wrong with this reply?"
      items={reportReasonSchema.options.map((reason) => ({
        ...REASON_ITEMS[reason],
        onPress: () => reportReply(reason),
      }))}
    />
  );
}
