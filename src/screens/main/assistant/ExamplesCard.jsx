import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Typography from '../../../components/Typography';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import TemplateTile from '../draft/TemplateTile';

const CATEGORIES = ['leave', 'trip', 'expense'];

const ExamplesCard = ({title, onSelect}) => {
  const {t} = useTranslation();
  useAnnouncement(title);
  return (
    <Card title={title}>
      <Typography color="secondary">
        {t('draft.assistant.tryExample')}
      </Typography>
      {CATEGORIES.map(category => {
        const example = t(`draft.assistant.examples.${category}`);
        return (
          <ListRow
            key={category}
            leading={<TemplateTile category={category} />}
            title={example}
            titleVariant="body"
            onPress={() => onSelect(example)}
          />
        );
      })}
    </Card>
  );
};

export default ExamplesCard;
