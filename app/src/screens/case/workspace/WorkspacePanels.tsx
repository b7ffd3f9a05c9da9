import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseSigned } from '@sagitta/core/cases/status.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout.tsx';
import { spacing } from '../../../constants/tokens.ts';
import { usePermission } from '../../../store/memberContext.ts';
import { useChatRequest } from '../../chat/chatRequests.ts';
import { CaseCriticalResults } from '../../criticalResults/CaseCriticalResults.tsx';
import { HistorySummary } from './HistorySummary.tsx';
import { PanelTab } from './PanelTab.tsx';
import { usePanels, type PanelName } from './usePanels.tsx';

/** A panel stays mounted once opened, so the report keeps its cursor and undo history. */
export function WorkspacePanels({
  caseDetail,
}: {
  caseDetail: Case;
}): ReactNode {
  const { t } = useTranslation();
  const { status } = caseDetail;
  const startsWithReport = usePermission('reports:write')
    ? status !== 'uploading'
    : isCaseSigned(status);
  // The active panel comes first.
  const [openedNames, setOpenedNames] = useState<PanelName[]>([
    startsWithReport ? 'report' : 'details',
  ]);
  const [activeName] = openedNames;
  const openPanel = (name: PanelName): void =>
    setOpenedNames([...new Set([name, ...openedNames])]);
  const panels = usePanels(caseDetail, openPanel);
  useChatRequest(caseDetail.id, () => openPanel('chat'));

  return (
    <>
      <Row role="tablist" gap="xs" style={styles.tabs}>
        {panels.map(({ name, icon, count }) => (
          <PanelTab
            key={name}
            icon={icon}
            label={t(`case.panels.${name}`)}
            count={count}
            isActive={name === activeName}
            onPress={() => openPanel(name)}
          />
        ))}
      </Row>
      <CaseCriticalResults isInPanel caseDetail={caseDetail} />
      {activeName !== 'details' && <HistorySummary caseDetail={caseDetail} />}
      {panels
        .filter(({ name }) => openedNames.includes(name))
        .map(({ name, content }) => (
          <Column
            key={name}
            grows
            role="tabpanel"
            style={name !== activeName && styles.hidden}>
            {content}
          </Column>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  hidden: { display: 'none' },
});
