import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import { useFormScope } from '../../components/form/FormScope';
import NumberField from '../../components/form/NumberField';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { latestPosition, watchLocation } from '../../services/location';

/** A latitude and longitude, typed or taken from the phone's first good fix. */
const LocationFields = () => {
  const t = useT();
  const { setValue, clearErrors } = useFormScope();
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    if (!isLocating) return undefined;
    setProblem(null);
    return watchLocation({
      onFix: () => {
        const position = latestPosition();
        if (!position) return;
        for (const name of ['lat', 'lng'])
          setValue(name, String(position[name]), { shouldDirty: true });
        clearErrors(['lat', 'lng']);
        setLocating(false);
      },
      onProblem: (found) => {
        setProblem(found);
        setLocating(false);
      },
    });
  }, [isLocating, setValue, clearErrors]);

  return (
    <>
      <Button
        variant='outlined'
        icon={isLocating ? 'close' : 'crosshairs-gps'}
        label={t(isLocating ? 'centers.locating' : 'centers.locate')}
        onPress={() => setLocating(!isLocating)}
      />
      {problem && <Notice tone='waiting' message={t.problem(problem)} />}
      <NumberField name='lat' label={t('centers.latitude')} optional />
      <NumberField name='lng' label={t('centers.longitude')} optional />
    </>
  );
};

export default LocationFields;
