import { today } from '@tea-grower/domain/calendar';
import { day, district, kilograms } from '@tea-grower/domain/fields';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import DateField from '../src/components/form/DateField';
import FormScope from '../src/components/form/FormScope';
import NumberField from '../src/components/form/NumberField';
import SelectField from '../src/components/form/SelectField';
import SubmitButton from '../src/components/form/SubmitButton';
import useDomainForm from '../src/components/form/useDomainForm';
import { LanguageContext, translatorFor, useT } from '../src/i18n';
import { datePicker } from './support/native/datePicker';

const FIELDS = { date: day(), district: district(), kg: kilograms() };
const VALID = { date: '2024-03-09', district: 'Galle', kg: 12.5 };

const [en, si, ta] = ['en', 'si', 'ta'].map(translatorFor);

const Form = ({ initial = VALID, options, onSubmit }) => {
  const t = useT();
  return (
    <FormScope form={useDomainForm({ fields: FIELDS, initial, onSubmit })}>
      <DateField />
      <SelectField
        name='district'
        label={t('common.district')}
        labelOf={t.district}
        options={options}
      />
      <NumberField name='kg' label={t('common.kg')} />
      <SubmitButton />
    </FormScope>
  );
};

const formIn = (t, props) => (
  <LanguageContext.Provider value={t.language}>
    <Form {...props} />
  </LanguageContext.Provider>
);

const save = (t) => fireEvent.press(screen.getByRole('button', { name: t('common.save') }));

test("the date wheel opens in the reader's language, ends today, and gives back a day", async () => {
  const onSubmit = jest.fn();
  render(formIn(ta, { onSubmit }));
  fireEvent.press(screen.getByText('9 மார்ச் 2024'));

  expect(datePicker.shown).toMatchObject({
    locale: 'ta',
    title: 'திகதி',
    confirmText: ta('common.done'),
    cancelText: ta('common.cancel'),
    maximumDate: new Date(`${today()}T12:00`).toISOString(),
  });
  act(() => datePicker.shown.confirm(new Date(2024, 1, 29, 23, 50)));
  save(ta);

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ ...VALID, date: '2024-02-29' }));
});

test('the picker takes a choice, and keeps it when its labels or options change', async () => {
  const onSubmit = jest.fn();
  render(formIn(en, { onSubmit }));
  fireEvent.press(screen.getByRole('button', { name: 'District' }));
  fireEvent(screen.getByTestId('ios_picker'), 'change', {
    nativeEvent: { newValue: 'Matara', newIndex: 3 },
  });
  fireEvent.press(screen.getByText('Done'));

  screen.rerender(formIn(si, { onSubmit, options: [] }));
  screen.rerender(formIn(si, { onSubmit }));

  expect(screen.getByText('මාතර')).toBeOnTheScreen();
  save(si);
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ ...VALID, district: 'Matara' }));
});

test('every wrong field says why, keeps what was typed, and follows the language', async () => {
  const props = { initial: { date: VALID.date }, onSubmit: jest.fn() };
  render(formIn(en, props));
  fireEvent.changeText(screen.getByLabelText('kg'), '47,5');
  save(en);
  await screen.findByText(en.problem({ code: 'required' }));

  screen.rerender(formIn(ta, props));

  expect(screen.getByText(ta.problem({ code: 'not_a_number' }))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('47,5')).toBeOnTheScreen();
  expect(props.onSubmit).not.toHaveBeenCalled();
});

test('two quick presses save once', async () => {
  const onSubmit = jest.fn(() => new Promise(setImmediate));
  render(formIn(en, { onSubmit }));
  save(en);
  save(en);
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});
