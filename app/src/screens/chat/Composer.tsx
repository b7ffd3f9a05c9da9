import {
  MAX_MESSAGE_LENGTH,
  newMessageSchema,
} from '@sagitta/core/messages/schemas.ts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import { BaseTextInput } from '../../components/fields/BaseTextInput.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import {
  EMPTY_DRAFT,
  updateMessageDraft,
  useMessageDraft,
} from '../../services/messages/messageDrafts.ts';
import { enqueueMessage } from '../../services/messages/messageOutbox.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { ActionBar } from '../report/ActionBar.tsx';
import { attachCurrentFrame } from './attachCurrentFrame.ts';
import type { ChatProps } from './ChatPanel.tsx';
import { FrameLink } from './FrameLink.tsx';

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

/** Text past the limit is kept and can't be sent, because `maxLength` would cut a paste unnoticed. */
export function Composer({ caseId, onOpenViewer }: ChatProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const draft = useMessageDraft(caseId);
  const { data: content, error } = newMessageSchema.safeParse(draft);
  const isTooLong = error?.issues.some(({ code }) => code === 'too_big');
  const length = [...draft.text.trim().normalize()].length;
  const borderColor = isFocused ? theme.fills.accent : theme.fieldBorder;

  function sendDraft(): void {
    if (!content) return;
    enqueueMessage(caseId, content);
    updateMessageDraft(caseId, EMPTY_DRAFT);
    inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    // Safari reports the Enter that ends an IME composition only as keyCode 229.
    const { keyCode, shiftKey } = event.nativeEvent as {
      keyCode?: number;
      shiftKey?: boolean;
    };
    if (keyCode !== 13 || shiftKey) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <ActionBar>
      {draft.frame && (
        <Row>
          <Column grows>
            <FrameLink
              caseId={caseId}
              frame={draft.frame}
              onOpenViewer={onOpenViewer}
            />
          </Column>
          <IconButton
            isPlain
            icon={X}
            label={t('chat.removeImage')}
            onPress={() => updateMessageDraft(caseId, { frame: null })}
          />
        </Row>
      )}
      {length > COUNTER_THRESHOLD && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          color={isTooLong ? 'error' : 'secondary'}
          align="right">
          {joinLabels(
            isTooLong &&
              t('validation.too_long', { limit: MAX_MESSAGE_LENGTH }),
            `${length} / ${MAX_MESSAGE_LENGTH}`,
          )}
        </Text>
      )}
      <View
        style={[
          styles.pill,
          {
            backgroundColor: theme.field,
            borderColor: isTooLong ? theme.fills.error : borderColor,
          },
        ]}>
        <IconButton
          isPlain
          icon={ImagePlus}
          label={t('chat.attachImage')}
          onPress={() => attachCurrentFrame(caseId) || onOpenViewer?.()}
        />
        <BaseTextInput
          ref={inputRef}
          multiline
          {...Platform.select({ web: { rows: 1 } })}
          aria-label={t('chat.message')}
          aria-invalid={isTooLong}
          placeholder={t('chat.placeholder')}
          value={draft.text}
          onChangeText={(text) => updateMessageDraft(caseId, { text })}
          onKeyPress={isDesktop ? handleKeyPress : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!content}
          onPress={sendDraft}
          style={[styles.circle, styles.sendTarget]}>
          <View
            style={[
              styles.circle,
              styles.send,
              { backgroundColor: theme.fills.accent },
            ]}>
            <ArrowUp size={20} color={theme.text.onAccent} />
          </View>
        </Touchable>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  input: {
    maxHeight: 127,
    paddingVertical: 11,
    lineHeight: 21,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  sendTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  send: { width: 34, height: 34 },
});
