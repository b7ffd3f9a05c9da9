import type { DayColumn } from '@sagitta/core/appointments/dayColumns.ts';
import {
  layOutDay,
  type DayBlock,
} from '@sagitta/core/appointments/dayLayout.ts';
import { isAppointmentActive } from '@sagitta/core/appointments/schemas.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCardStyle } from '../../components/Card.tsx';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { useFontScale, useIsDesktop } from '../../utils/useLayout.ts';
import { AppointmentBlock } from './AppointmentBlock.tsx';
import { FreeBlock } from './FreeBlock.tsx';
import { NowLine, TIME_AXIS_WIDTH, TimeAxis } from './TimeAxis.tsx';
import { useArrowKeyFocus } from './useArrowKeyFocus.ts';
import { useDayScroll } from './useDayScroll.ts';

interface DayGridProps {
  location: Location;
  date: string;
  columns: DayColumn[];
  /** An appointment to scroll to. */
  appointmentId: string | undefined;
  onBlockPress: (block: DayBlock, column: DayColumn) => void;
}

export function DayGrid({
  location,
  date,
  columns,
  appointmentId,
  onBlockPress,
}: DayGridProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const isDesktop = useIsDesktop();
  const currentTime = useCurrentTime();
  const { timezone } = location;
  const layout = layOutDay(
    date,
    timezone,
    columns.map((column) => column.appointments),
    useFontScale(),
  );
  const blocksByColumn = layout.columns.map((blocks, index) =>
    blocks.filter((block) => block.appointment ?? columns[index]?.isBookable),
  );
  const isToday = currentTime >= layout.start && currentTime < layout.end;
  const { anchorTime, scrollProps } = useDayScroll(layout, {
    appointmentId,
    currentTime: isToday ? currentTime : undefined,
  });
  const getFocusProps = useArrowKeyFocus(blocksByColumn);
  const columnStyle = [styles.column, { borderColor: theme.border }];

  function renderBlocks(column: DayColumn, columnIndex: number): ReactNode {
    const blocks = blocksByColumn[columnIndex] ?? [];
    // Tab stops at one free slot per doctor. The arrow keys reach the others.
    const freeTabStop = blocks.find(
      ({ appointment, end }) => !appointment && end > anchorTime,
    );
    return blocks.map((block) => {
      const { key, appointment, top, height, lane } = block;
      const props = {
        ...getFocusProps(columnIndex, block),
        onPress: () => onBlockPress(block, column),
      };
      return (
        <View
          key={key}
          style={[
            styles.block,
            styles[lane],
            { top, height },
            appointment && { backgroundColor: theme.card },
          ]}>
          {appointment ? (
            <AppointmentBlock
              {...props}
              appointment={appointment}
              location={location}
              isNarrow={lane !== 'full'}
            />
          ) : (
            <FreeBlock
              {...props}
              start={block.start}
              timeZone={timezone}
              doctorName={column.doctorName}
              tabIndex={block === freeTabStop ? 0 : -1}
            />
          )}
        </View>
      );
    });
  }

  return (
    <View style={[cardStyle, styles.card]}>
      <View
        style={[styles.columns, styles.header, { borderColor: theme.border }]}>
        {columns.map(
          ({ doctorId, doctorName, specialty, isBookable, appointments }) => (
            <Column key={doctorId} style={[columnStyle, styles.headerCell]}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {doctorName}
              </Text>
              <Text
                variant="small"
                color={isBookable ? 'secondary' : 'warning'}
                numberOfLines={1}>
                {joinLabels(
                  t('appointments.count', {
                    count: appointments.filter(
                      (item) =>
                        item.locationId === location.id &&
                        isAppointmentActive(item),
                    ).length,
                  }),
                  isBookable ? specialty : t('appointments.formerDoctor'),
                )}
              </Text>
            </Column>
          ),
        )}
      </View>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[
          styles.content,
          !isDesktop && styles.floatingButtonInset,
        ]}>
        <View
          style={[styles.columns, { height: layout.getOffset(layout.end) }]}>
          <TimeAxis layout={layout} timeZone={timezone} />
          {isToday && (
            <NowLine layout={layout} timeZone={timezone} time={currentTime} />
          )}
          {columns.map((column, index) => (
            <View
              key={column.doctorId}
              role="group"
              aria-label={column.doctorName}
              style={columnStyle}>
              {renderBlocks(column, index)}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', marginBottom: spacing.sm },
  columns: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH },
  header: { borderBottomWidth: 1 },
  headerCell: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  column: { flex: 1, borderLeftWidth: 1 },
  content: { paddingTop: spacing.md },
  floatingButtonInset: { paddingBottom: 72 },
  block: { position: 'absolute', paddingBottom: 2, paddingHorizontal: 3 },
  full: { left: 0, right: 0 },
  main: { left: 0, width: '54%' },
  side: { right: 0, width: '46%', paddingLeft: 0 },
});
