import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { SectionTitle } from '../../../components/Section.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { ActionBar } from '../ActionBar.tsx';
import type { DraftProps } from '../editor/DraftProps.ts';
import { PanelScrollView } from '../PanelScrollView.tsx';
import { useTemplateRequest } from './templateRequests.ts';
import { TemplateSheet } from './TemplateSheet.tsx';
import { applyTemplate, useTemplateChoices } from './useTemplateChoices.ts';

/** The first step of an empty draft: the templates of the case's modality. */
export function TemplateChooser({
  caseDetail,
  session,
}: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { query, choices, blankChoice } = useTemplateChoices(caseDetail);
  const [showsAll, setShowsAll] = useState(false);
  const suggestions = choices.filter((choice) => choice.matchesModality);
  useTemplateRequest(caseDetail.id, choices, (choice) =>
    applyTemplate(session, choice),
  );
  return (
    <>
      <PanelScrollView>
        <SectionTitle title={t('report.templates.choose')} />
        <QueryContent query={query} skeleton={<CardSkeletons count={4} />}>
          {() =>
            suggestions.length === 0 ? (
              <EmptyState
                icon={FileText}
                message={t('report.templates.noSuggestions')}
              />
            ) : (
              <Column gap="sm">
                {suggestions.map((choice) => (
                  <ListRow
                    key={choice.templateId}
                    title={choice.label}
                    icon={FileText}
                    iconTone={choice.isBestMatch ? 'accent' : 'neutral'}
                    trailing={
                      choice.isBestMatch ? (
                        <Chip
                          tone="accent"
                          label={t('report.templates.bestMatch')}
                        />
                      ) : undefined
                    }
                    onPress={() => applyTemplate(session, choice)}
                  />
                ))}
              </Column>
            )
          }
        </QueryContent>
      </PanelScrollView>
      <ActionBar hasDivider>
        <Row align="stretch">
          <Button
            isCompact
            variant="secondary"
            label={blankChoice.label}
            style={styles.button}
            onPress={() => applyTemplate(session, blankChoice)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('report.templates.all')}
            style={styles.button}
            onPress={() => setShowsAll(true)}
          />
        </Row>
      </ActionBar>
      {showsAll && (
        <TemplateSheet
          choices={choices}
          onSelect={(choice) => applyTemplate(session, choice)}
          onDismiss={() => setShowsAll(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
