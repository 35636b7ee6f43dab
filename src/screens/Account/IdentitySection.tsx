import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectEntitlement,
  selectHasSession,
} from '../../store/account/selectors';

interface IdentitySectionProps {
  isDeleting: boolean;
  onSignIn(): void;
  onSignOut(): void;
  onDelete(): void;
}

const IdentitySection = ({
  isDeleting,
  onSignIn,
  onSignOut,
  onDelete,
}: IdentitySectionProps) => {
  const { t } = useTranslation();
  const { apiBaseUrl } = useRuntime().services;
  const { email } = useAppSelector(selectEntitlement);
  const hasSession = useAppSelector(selectHasSession);
  return (
    <Section label={t('account.identity.label')}>
      {email === null ? (
        <ListRow
          icon={LogIn}
          tone="blue"
          title={t('account.signIn.title')}
          subtitle={t('account.identity.signInDetail')}
          isDisabled={apiBaseUrl === null}
          onPress={onSignIn}
        />
      ) : (
        <>
          <ListRow
            icon={Mail}
            tone={hasSession ? 'blue' : 'warning'}
            title={email}
            subtitle={t(
              hasSession
                ? 'account.identity.signedIn'
                : 'account.identity.sessionEnded',
            )}
          />
          <ListRow
            icon={LogOut}
            title={t('account.confirm.signOut.action')}
            onPress={onSignOut}
          />
        </>
      )}
      {hasSession && (
        <ListRow
          icon={Trash}
          tone="danger"
          title={t(
            isDeleting
              ? 'account.identity.deleting'
              : 'account.confirm.delete.action',
          )}
          isDisabled={isDeleting}
          onPress={onDelete}
        />
      )}
    </Section>
  );
};

export default IdentitySection;
