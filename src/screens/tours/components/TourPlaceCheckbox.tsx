import React, { useState } from 'react';
import {
  useAddTourPlaceMutation,
  useRemoveTourPlaceMutation,
  type ListedPlace,
} from '../../../api/generatedApi';
import { Checkbox } from '../../../components/common/Checkbox';
import type { ChoiceProps } from '../../../components/common/ChoiceRow';
import { placeRowStyles } from '../../../components/place/PlaceRow';
import { useFailureSnackbar } from '../hooks/useFailureSnackbar';
import { TourCover } from './TourCover';

interface TourPlaceCheckboxProps extends Pick<ChoiceProps, 'label' | 'description' | 'isDisabled'> {
  tourId: string;
  placeId: string;
  isInTour: boolean;
  coverPlace: ListedPlace | undefined;
}

/** Adds the place to the tour, or removes it, on each tap. */
export function TourPlaceCheckbox({
  tourId,
  placeId,
  isInTour,
  coverPlace,
  isDisabled,
  ...choiceProps
}: TourPlaceCheckboxProps): React.JSX.Element {
  const showFailure = useFailureSnackbar();
  const [addTourPlace, addition] = useAddTourPlaceMutation();
  const [removeTourPlace, removal] = useRemoveTourPlaceMutation();
  const [choice, setChoice] = useState<boolean>();

  async function handleChange(isChecked: boolean): Promise<void> {
    setChoice(isChecked);
    const { error } = await (isChecked
      ? addTourPlace({ id: tourId, tourPlaceInput: { placeId } })
      : removeTourPlace({ id: tourId, placeId }));
    if (error) {
      setChoice(!isChecked);
      showFailure(error);
    }
  }

  return (
    <Checkbox
      {...choiceProps}
      labelVariant="titleMedium"
      markPosition="end"
      leading={<TourCover place={coverPlace} style={placeRowStyles.thumbnail} />}
      isChecked={choice ?? isInTour}
      isDisabled={isDisabled || addition.isLoading || removal.isLoading}
      onChange={handleChange}
    />
  );
}
