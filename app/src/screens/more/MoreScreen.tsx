import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGrid } from '../../components/MenuGrid.tsx';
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
      width="wide">
      <MenuGrid
        items={(overflow.length > 0 ? overflow : primary).map((name) => ({
          icon: SECTION_ICONS[name],
          title: t(`sections.${name}`),
          caption: t(`sectionDescriptions.${name}`),
          onPress: () => openSection(name),
        }))}
      />
    </Screen>
  );
}
