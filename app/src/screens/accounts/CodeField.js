import TextField from '../../components/form/TextField';

const CodeField = (props) => (
  <TextField name='code' inputMode='numeric' autoComplete='one-time-code' {...props} />
);

export default CodeField;
