import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { SectionTitle } from '../../../components/Section.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import type { CommandName } from '../../../viewer/input/commands.ts';
import {
  COMMAND_KEYS,
  CROSSHAIR_KEY,
  TOOL_KEYS,
} from '../../../viewer/input/shortcuts.ts';
import { TOOLS } from '../../../viewer/state/viewerState.ts';
import { CT_PRESET_NAMES } from '../../../viewer/state/windows.ts';

interface ShortcutGroupProps {
  title: string;
  shortcuts: [label: string, keys: string][];
}

function ShortcutGroup({ title, shortcuts }: ShortcutGroupProps): ReactNode {
  return (
    <Column gap="xs">
      <SectionTitle title={title} />
      {shortcuts.map(([label, keys]) => (
        <Row key={keys} justify="space-between">
          <Text variant="caption">{label}</Text>
          <Chip label={keys} />
        </Row>
      ))}
    </Column>
  );
}

export function ShortcutSheet({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'viewer' });
  return (
    <Sheet title={t('actions.shortcuts')} maxWidth={880} onDismiss={onDismiss}>
      <Row gap="xxl" align="flex-start">
        <Column grows gap="lg">
          <ShortcutGroup
            title={t('shortcuts.mouse')}
            shortcuts={[
              [t('actions.scroll'), t('shortcuts.wheel')],
              [t('shortcuts.selectedTool'), t('shortcuts.leftDrag')],
              [t('actions.window'), t('shortcuts.rightDrag')],
              [t('actions.pan'), t('shortcuts.middleDrag')],
              [t('actions.pan'), t('shortcuts.shiftDrag')],
              [t('actions.zoom'), t('shortcuts.controlDrag')],
              [t('actions.zoom'), t('shortcuts.controlWheel')],
            ]}
          />
          <ShortcutGroup
            title={t('shortcuts.navigation')}
            shortcuts={[
              [t('shortcuts.oneImage'), '↑ / ↓'],
              [t('shortcuts.tenImages'), 'PgUp / PgDn'],
              [t('shortcuts.firstOrLast'), 'Home / End'],
              [t('shortcuts.oneSeries'), '← / →'],
              [t('actions.window'), 'Shift + ↑ ↓ ← →'],
              [t('shortcuts.crosshair'), CROSSHAIR_KEY],
            ]}
          />
        </Column>
        <Column grows gap="lg">
          <ShortcutGroup
            title={t('shortcuts.tools')}
            shortcuts={TOOLS.map((tool) => [
              t(`actions.${tool}`),
              TOOL_KEYS[tool],
            ])}
          />
          <ShortcutGroup
            title={t('actions.presets')}
            shortcuts={(['default', ...CT_PRESET_NAMES] as const).map(
              (name, index) => [t(`presets.${name}`), `${index}`],
            )}
          />
        </Column>
        <Column grows>
          <ShortcutGroup
            title={t('shortcuts.commands')}
            shortcuts={Object.entries(COMMAND_KEYS).map(([name, key]) => [
              t(`actions.${name as CommandName}`),
              key,
            ])}
          />
        </Column>
      </Row>
    </Sheet>
  );
}
