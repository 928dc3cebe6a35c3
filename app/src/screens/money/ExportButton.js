import Button from '../../components/Button';
import { useT } from '../../i18n';
import { useApi, useSyncNow } from '../../redux/hooks';
import saveSpreadsheet from '../../services/saveSpreadsheet';

/** Fetches a sheet that the server makes, after sending it this phone's changes, and hands it over. */
const ExportButton = ({ subject, params }) => {
  const t = useT();
  const api = useApi();
  const syncNow = useSyncNow();
  const download = async () => {
    await syncNow();
    const bytes = await api.get(`/${subject}/export`, { params, responseType: 'arraybuffer' });
    await saveSpreadsheet(bytes, `${[subject, ...Object.values(params)].join('-')}.xlsx`);
  };
  return <Button variant='outlined' icon='download' label={t('money.export')} onPress={download} />;
};

export default ExportButton;
