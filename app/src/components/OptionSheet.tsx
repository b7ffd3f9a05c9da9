import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { searchOptions } from '../utils/searchOptions.ts';
import { useIsDesktop } from '../utils/useLayout.ts';
import { SearchField } from './fields/SearchField.tsx';
import { IconTile } from './IconTile.tsx';
import { Column } from './Layout.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_OPTIONS = 60;

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  /** Searched, but not shown. */
  keywords?: string[];
  icon?: LucideIcon;
  tone?: Tone;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onDismiss`. */
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** Picks one option or action. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  ...props
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onDismiss={props.onDismiss}>
      <OptionList {...props} />
    </Sheet>
  );
}

function OptionList<Value>({
  options,
  value,
  onSelect,
  onDismiss,
}: Omit<OptionSheetProps<Value>, 'title'>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const [query, setQuery] = useState('');
  const matches = searchOptions(options, query);
  const isSearchable = options.length > SEARCH_THRESHOLD;

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          autoFocus={isDesktop}
        />
      )}
      <View style={isSearchable && styles.searchResults}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <Touchable
            key={String(option.value)}
            aria-current={option.value === value}
            accessibilityState={{ selected: option.value === value }}
            haptic="selection"
            style={styles.option}
            onPress={() => {
              onDismiss();
              onSelect(option.value);
            }}>
            {option.icon && (
              <IconTile icon={option.icon} tone={option.tone} size={32} />
            )}
            <Column grows>
              <Text color={option.value === value ? 'accent' : 'primary'}>
                {option.label}
              </Text>
              {Boolean(option.caption) && (
                <Text variant="caption" color="secondary">
                  {option.caption}
                </Text>
              )}
            </Column>
            {option.value === value && (
              <Check size={20} color={theme.text.accent} />
            )}
          </Touchable>
        ))}
        {(matches.length === 0 || matches.length > MAX_VISIBLE_OPTIONS) && (
          <Text
            variant="caption"
            color="secondary"
            align="center"
            style={styles.note}>
            {t(
              matches.length === 0
                ? 'common.noMatches'
                : 'common.searchForMore',
            )}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  searchResults: { minHeight: 280 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  note: { padding: spacing.lg },
});
