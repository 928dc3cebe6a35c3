import { createContext, useContext } from 'react';

const FormContext = createContext(null);

/** The form that a field is inside. */
export const useFormScope = () => useContext(FormContext);

/** Makes a form known to the fields inside. FormScreen has one; use this for a form in a sheet. */
const FormScope = ({ form, children }) => (
  <FormContext.Provider value={form}>{children}</FormContext.Provider>
);

export default FormScope;
