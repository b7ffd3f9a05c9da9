import type { ReportTemplate } from '@sagitta/core/reports/schemas.ts';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { Text } from '../../components/Text.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useTemplatesQuery } from '../../services/reportService.ts';
import { matchesQuery } from '../../utils/searchOptions.ts';

export function TemplatesScreen({
  navigation,
}: ScreenProps<'Templates'>): ReactNode {
  const { t } = useTranslation();
  const templatesQuery = useTemplatesQuery();
  const [searchText, setSearchText] = useState('');
  const matches = templatesQuery.data?.filter(({ name, modality, bodyParts }) =>
    matchesQuery(`${name} ${modality} ${bodyParts}`, searchText),
  );
  const openTemplate = ({ id }: ReportTemplate): void =>
    navigation.navigate('TemplateForm', { templateId: id });
  const addAction = {
    icon: Plus,
    label: t('templates.new'),
    onPress: () => navigation.navigate('TemplateForm'),
  };
  return (
    <Screen
      title={t('templates.title')}
      icon={FileText}
      scrolls={false}
      primaryAction={addAction}
      toolbar={
        <SearchField
          label={t('templates.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }>
      <PagedList
        label={t('templates.title')}
        query={{ ...templatesQuery, data: matches }}
        emptyState={
          <EmptyState
            icon={FileText}
            message={t(searchText ? 'common.noMatches' : 'templates.empty')}
            action={!searchText && addAction}
          />
        }
        renderRow={(template) => (
          <ListRow
            icon={FileText}
            title={template.name}
            caption={t(`modality.${template.modality}`)}
            onPress={() => openTemplate(template)}
          />
        )}
        table={{
          onRowPress: openTemplate,
          columns: [
            {
              title: t('templates.name'),
              isPrimary: true,
              renderCell: ({ name }) => name,
            },
            {
              title: t('caseFields.modality'),
              renderCell: ({ modality }) => t(`modality.${modality}`),
            },
            {
              title: t('templates.bodyParts'),
              flex: 1.6,
              renderCell: ({ bodyParts }) => (
                <Text variant="caption" color="secondary" numberOfLines={1}>
                  {bodyParts}
                </Text>
              ),
            },
          ],
        }}
      />
    </Screen>
  );
}
