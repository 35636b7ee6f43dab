import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { useToast } from '../../hooks/useToast';
import { useUndoToast } from '../../hooks/useUndoToast';
import { describeFailure } from '../../i18n/describeFailure';
import { getUrlHost } from '../../utils/actions/webAddress';
import { describeSourceFailure } from './RateSourceForm';
import type { RateSources } from './useRateSources';

interface RateSourcesSectionProps extends RateSources {
  onAdd(): void;
}

const MAX_SOURCE_COUNT = 4;

const RateSourcesSection = ({
  result,
  changeSource,
  onAdd,
}: RateSourcesSectionProps) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  const restoreSource = async (url: string) => {
    const added = await changeSource('addRateSource', url);
    showToast(added.ok ? null : { message: describeSourceFailure(t, added) });
  };

  const removeSource = async (url: string) => {
    const removed = await changeSource('removeRateSource', url);
    if (removed.ok) {
      showUndoToast(t('common.deleted', { name: getUrlHost(url) }), () =>
        restoreSource(url),
      );
    } else {
      showToast({ message: describeFailure(t, removed) });
    }
  };

  return (
    <Section label={t('widgets.sources.title')}>
      {result === null && <LoadingState />}
      {result?.ok === false && <Notice message={describeFailure(t, result)} />}
      {result?.ok &&
        result.data.map(url => (
          <ListRow
            key={url}
            icon={Globe}
            title={getUrlHost(url)}
            trailing={
              <IconButton
                icon={Trash}
                tone="secondary"
                label={t('widgets.sources.remove', { name: getUrlHost(url) })}
                onPress={() => removeSource(url)}
              />
            }
          />
        ))}
      {result?.ok && result.data.length < MAX_SOURCE_COUNT && (
        <Button
          variant="outlined"
          icon={Plus}
          label={t('widgets.sources.add')}
          onPress={onAdd}
        />
      )}
      <ListRow
        icon={ShieldCheck}
        tone="green"
        title={t('widgets.sources.privacyTitle')}
        subtitle={t('widgets.sources.privacy')}
      />
    </Section>
  );
};

export default RateSourcesSection;
