import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { darkTheme, useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/tokens.ts';
import { showInfoToast } from '../../../utils/toasts.ts';
import { closePrior } from '../../../viewer/state/arrangement.ts';
import {
  getSpaceKey,
  linkAtCurrentFrames,
} from '../../../viewer/state/scrolling.ts';
import type { Stack } from '../../../viewer/state/study.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';

interface StudyBannerProps {
  viewer: Viewer;
  viewportIndex: number;
  stack: Stack;
}

/** Says which study a viewport shows during a comparison. */
export function StudyBanner({
  viewer: { store },
  viewportIndex,
  stack,
}: StudyBannerProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isPrior, acquiredAt, studyDate } = stack.caption;
  const currentAcquiredAt = useStore(
    store,
    (state) => state.stacksByCaseId[state.caseId]?.[0]?.caption.acquiredAt,
  );
  const isLinked = useStore(store, ({ viewports, isLinked, linkAnchors }) => {
    const viewport = viewports[viewportIndex];
    return Boolean(isLinked && viewport && linkAnchors[getSpaceKey(viewport)]);
  });
  const priorKind =
    acquiredAt && currentAcquiredAt && acquiredAt > currentAcquiredAt
      ? 'later'
      : 'prior';
  const textStyle = { color: darkTheme.text[isPrior ? 'onAccent' : 'primary'] };

  function toggleLink(): void {
    if (isLinked) store.setState({ linkAnchors: {} });
    else if (!linkAtCurrentFrames(store, viewportIndex))
      showInfoToast(t('viewer.prior.cannotLink'));
  }

  return (
    <Row style={[styles.banner, { backgroundColor: theme.card }]}>
      <Column
        grows
        justify="center"
        style={[
          styles.texts,
          {
            backgroundColor: isPrior ? darkTheme.fills.warning : darkTheme.card,
          },
        ]}>
        <Text variant="overline" style={textStyle} numberOfLines={1}>
          {t(`viewer.banner.${isPrior ? priorKind : 'current'}`)}
        </Text>
        <Text variant="small" style={textStyle} numberOfLines={1}>
          {studyDate}
        </Text>
      </Column>
      {isPrior && (
        <>
          <IconButton
            isPlain
            icon={Link}
            label={t('viewer.prior.link')}
            isActive={isLinked}
            onPress={toggleLink}
          />
          <IconButton
            isPlain
            icon={X}
            label={t('viewer.prior.close')}
            onPress={() => closePrior(store, stack.caseId)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 0, minHeight: MIN_TOUCH_SIZE },
  texts: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
