import { useNavigation } from '@react-navigation/native';
import type { RecordEntry } from '@sagitta/core/patients/recordEntries.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate, formatDateTime } from '../../utils/dateFormats.ts';
import { SeriesThumbnail } from '../viewer/SeriesThumbnail.tsx';
import { describeEntry } from './describeEntry.tsx';

export function TimelineRow({ entry }: { entry: RecordEntry }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const {
    icon: Icon,
    title,
    caption,
    chips,
    openAction,
  } = describeEntry(entry);
  const locations = useLocationsQuery().data?.items ?? [];
  const isOnlyLocation =
    locations.length === 1 && locations[0]?.name === entry.locationName;
  const { seriesId, studyDate } = entry.kind === 'case' ? entry : {};
  return (
    <Row gap="md" align="stretch">
      <Column gap="sm" align="center" style={styles.iconColumn}>
        <Icon size={18} color={theme.text.accent} />
        <View
          style={[styles.connector, { backgroundColor: theme.borderStrong }]}
        />
      </Column>
      <Column grows gap="xs" style={styles.content}>
        <Text variant="caption" color="secondary">
          {joinLabels(
            t(`timeline.kinds.${entry.kind}`),
            formatDateTime(entry.at, entry.locationTimezone),
          )}
        </Text>
        <ListRow
          title={title}
          caption={joinLabels(caption, !isOnlyLocation && entry.locationName)}
          trailing={seriesId && <SeriesThumbnail seriesId={seriesId} />}
          onPress={() => navigation.dispatch(openAction)}>
          {studyDate &&
            studyDate !== getZonedDate(entry.at, entry.locationTimezone) && (
              <Text variant="caption" color="secondary">
                {t('timeline.acquired', {
                  date: formatCalendarDate(studyDate),
                })}
              </Text>
            )}
          {Boolean(chips) && <ChipRow>{chips}</ChipRow>}
        </ListRow>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  iconColumn: { width: 24 },
  connector: { flex: 1, width: 1 },
  content: { paddingBottom: spacing.sm },
});
