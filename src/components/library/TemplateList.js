import { useLibraryTemplates } from '../../hooks/useLibrary';
import { SkeletonRows, Stack } from '../ui';
import OwnLibraryNotice from './OwnLibraryNotice';
import TemplateCard from './TemplateCard';

const TemplateList = ({ disciplines, precautionsLanguage, onSelect }) => {
  const { query, templates } = useLibraryTemplates(disciplines, precautionsLanguage);
  if (query.isLoading) return <SkeletonRows hasAvatar={false} />;

  return (
    <Stack>
      <OwnLibraryNotice query={query} />
      {templates.map(template => (
        <TemplateCard key={template.id} template={template} onPress={() => onSelect(template)} />
      ))}
    </Stack>
  );
};

export default TemplateList;
