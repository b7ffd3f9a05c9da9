import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useBackButton } from '../../services/platform/useBackButton';
import type { CaseSelection } from './useCaseSelection.ts';

interface SelectionBarProps {
  selection: CaseSelection;
  onAssign: () => void;
}

export function SelectionBar({
  selection,
  onAssign,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(selection.clearSelection);
  return (
    <Row gap="xs">
      <IconButton
        isPlain
        icon={X}
        label={t('worklist.clearSelection')}
        onPress={selection.clearSelection}
      />
      <Column grows>
        <Text variant="bodyStrong" aria-live="polite">
          {t('worklist.selected', {
            caseCount: selection.selectedCases.length,
          })}
        </Text>
      </Column>
      <Button
        isCompact
        variant="text"
        label={t('worklist.selectAll')}
        onPress={selection.selectAllCases}
      />
      <Button isCompact label={t('worklist.assign')} onPress={onAssign} />
    </Row>
  );
}
