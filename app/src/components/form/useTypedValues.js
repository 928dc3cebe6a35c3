import { useWatch } from 'react-hook-form';
import { readTyped } from './useDomainForm';

/** A form's values as they are typed, with numbers read (null if blank, NaN if wrong): for live totals. */
export default ({ control, fields }) => readTyped(fields, useWatch({ control }));
