import { claimFields } from '@tea-grower/domain/accountForms';
import confirm from '../../components/confirm';
import { useGoHome } from '../../components/declared';
import FormScreen from '../../components/form/FormScreen';
import useDomainForm from '../../components/form/useDomainForm';
import Text from '../../components/Text';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useApi } from '../../redux/hooks';
import CodeField from '../accounts/CodeField';
import useCommand from '../accounts/useCommand';
import { bookOf } from './GrowerRow';

const ClaimBookScreen = () => {
  const t = useT();
  const api = useApi();
  const command = useCommand();
  const goHome = useGoHome();
  const form = useDomainForm({
    fields: claimFields,
    onSubmit: async (values) => {
      // Joining cannot be undone, and a household's codes are easily mixed up.
      const book = await api.post('/claims/preview', values);
      const { name, centerName, factoryName } = book;
      const isTheirs = await confirm({
        title: t('registry.claim.isYours'),
        message: [
          name,
          bookOf(t, book),
          centerName,
          factoryName,
          '',
          t('registry.claim.forGood'),
        ].join('\n'),
        confirmLabel: t('registry.claim.yes'),
      });
      if (!isTheirs) return;
      await command('/claims', values);
      toast(t('registry.claim.joined', { center: centerName }));
      goHome();
    },
  });
  return (
    <FormScreen
      form={form}
      guarded={false}
      title={t('registry.claim.title')}
      submitLabel={t('registry.claim.submit')}
    >
      <Text>{t('registry.claim.hint')}</Text>
      <CodeField label={t('registry.claim.code')} />
    </FormScreen>
  );
};

export default ClaimBookScreen;
