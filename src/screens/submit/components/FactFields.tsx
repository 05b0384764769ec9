import React from 'react';
import { FactField } from '../../../components/form/FactField';
import { FACT_NAMES } from '../../../components/form/updateForm';

/** The fields that a submission and a suggested update share. Needs a `FormProvider`. */
export function FactFields(): React.JSX.Element {
  return (
    <>
      {FACT_NAMES.map(name => (
        <FactField key={name} name={name} />
      ))}
    </>
  );
}
