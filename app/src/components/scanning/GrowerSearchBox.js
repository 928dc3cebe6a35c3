import { CODE_START } from '@tea-grower/domain/codes';
import { useT } from '../../i18n';
import hasKeyboard from '../../services/hasKeyboard';
import SearchBox from '../SearchBox';

/** The way in for a grower with no card. Enter takes an exact book number, or the only match. */
const GrowerSearchBox = ({ scanner: { query, setQuery, growerIndex, choose, onScan } }) => {
  const t = useT();

  const submit = ({ nativeEvent: { text = query } }) => {
    if (text.trim() === '') return;
    if (CODE_START.test(text)) {
      setQuery('');
      onScan({ text });
      return;
    }
    const [first, second] = growerIndex.search(text, 2);
    const grower = growerIndex.byBook(text) ?? (second ? undefined : first);
    if (grower) choose(grower);
  };

  return (
    <SearchBox
      label={t('scanning.search')}
      value={query}
      onChange={setQuery}
      onSubmitEditing={submit}
      blurOnSubmit={false}
      autoFocus={hasKeyboard}
      maxLength={120}
      testID='grower-search'
    />
  );
};

export default GrowerSearchBox;
