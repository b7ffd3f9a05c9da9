import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCardStyle } from '../../components/Card.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { SearchPanel } from './SearchPanel.tsx';
import { SHORTCUT_LABEL, subscribeToSearchShortcut } from './searchShortcut';

const MAX_PANEL_HEIGHT = 560;
/** The dialog's header, padding and margins. */
const DIALOG_FRAME_HEIGHT = 160;

/** Opens search in a dialog, which leaves the current screen as it is. */
export function RailSearchButton(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isLocked = useSessionStore((session) => session.isLocked);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () =>
      isLocked ? undefined : subscribeToSearchShortcut(() => setIsOpen(true)),
    [isLocked],
  );
  return (
    <>
      <Touchable
        aria-label={joinLabels(t('common.search'), SHORTCUT_LABEL)}
        onPress={() => setIsOpen(true)}
        style={[cardStyle, styles.button]}>
        <Row gap="xs">
          <Search size={18} color={theme.text.secondary} />
          <Text variant="tab" color="secondary" numberOfLines={1}>
            {SHORTCUT_LABEL ?? t('common.search')}
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <Dialog
          title={t('common.search')}
          maxWidth={680}
          onDismiss={() => setIsOpen(false)}>
          <Column
            style={{
              height: Math.min(MAX_PANEL_HEIGHT, height - DIALOG_FRAME_HEIGHT),
            }}>
            <SearchPanel
              onOpen={(action) => {
                setIsOpen(false);
                navigation.dispatch(action);
              }}
            />
          </Column>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.sm,
    borderRadius: radii.md,
    outlineOffset: -2,
  },
});
