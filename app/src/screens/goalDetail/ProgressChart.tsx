import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useTheme, type ColorName } from '../../theme';
import { CHART_HEIGHT, getChartLayout, LABEL_WIDTH, type ChartData } from './chartLayout';

const AXIS_HEIGHT = 18;

interface ProgressChartProps {
  data: ChartData;
  color: ColorName;
}

/** Decorative: the text around the chart states the same figures. */
export function ProgressChart(props: ProgressChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <ChartDrawing {...props} width={width} />}
    </View>
  );
}

function ChartDrawing({
  data,
  color,
  width,
}: ProgressChartProps & { width: number }): ReactElement {
  const { colors } = useTheme();
  const { origin, progressPath, lastPoint, targetPoint, forecastPoint, labels } = getChartLayout(
    data,
    width,
  );

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Line x1={0} y1={origin.y} x2={width} y2={origin.y} stroke={colors.border} />
        {targetPoint && (
          <>
            <Line
              x1={origin.x}
              y1={origin.y}
              x2={targetPoint.x}
              y2={targetPoint.y}
              stroke={colors.controlBorder}
              strokeDasharray="3 4"
            />
            <Line
              x1={targetPoint.x}
              y1={origin.y}
              x2={targetPoint.x}
              y2={targetPoint.y}
              stroke={colors.controlBorder}
            />
          </>
        )}
        {forecastPoint && (
          <Line
            x1={lastPoint.x}
            y1={lastPoint.y}
            x2={forecastPoint.x}
            y2={forecastPoint.y}
            stroke={colors[color]}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        )}
        <Path
          d={progressPath}
          fill="none"
          stroke={colors[color]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={5} fill={colors[color]} />
      </Svg>
      {labels.map(({ text, left, align }) => (
        <Text
          key={text}
          variant="caption"
          color="textMuted"
          align={align}
          maxFontSizeMultiplier={1.15}
          style={[styles.label, { left }]}
        >
          {text}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + AXIS_HEIGHT },
  label: { position: 'absolute', top: CHART_HEIGHT, width: LABEL_WIDTH },
});
