import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import {
  SECTION_ICONS,
  useOpenSection,
  useSections,
} from '../../navigation/sections.ts';
import { useMember } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName, tenantName } = useMember();
  const { primary, overflow } = useSections();
  const openSection = useOpenSection();
  return (
    <Screen
      title={t('sections.More')}
      subtitle={joinLabels(displayName, tenantName)}
      width="form">
      <Column gap="sm">
        {(overflow.length > 0 ? overflow : primary).map((name) => (
          <ListRow
            key={name}
            icon={SECTION_ICONS[name]}
            title={t(`sections.${name}`)}
            caption={t(`sectionDescriptions.${name}`)}
            onPress={() => openSection(name)}
          />
        ))}
      </Column>
    </Screen>
  );
}
