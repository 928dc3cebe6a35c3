import compareText from '@tea-grower/domain/compareText';
import { isApplicant } from '@tea-grower/domain/records/users';
import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

/** The applications that this account may answer, oldest first. */
const useApplicants = () => {
  const { records, loading } = useRecords('users');
  const applicants = useMemo(
    () => records.filter(isApplicant).sort((a, b) => compareText(a.createdAt, b.createdAt)),
    [records],
  );
  return { applicants, loading };
};

export const useApplicantCount = () => useApplicants().applicants.length;

export default useApplicants;
