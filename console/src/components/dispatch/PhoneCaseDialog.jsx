import { yupResolver } from '@hookform/resolvers/yup';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getVehicleName } from '../../../../src/utils/vehicle';
import AlertBanner from '../common/AlertBanner';
import FormDialog from '../form/FormDialog';
import FormField from '../form/FormField';
import TranslatedOptions from '../form/TranslatedOptions';
import { dispatchApi } from '../../services/dispatchApi';
import { parseCoordinates } from '../../utils/coordinates';
import { phoneCaseSchema } from '../../utils/formSchemas';

const CATEGORIES = ['battery', 'tyre', 'engine', 'lockout', 'fuel', 'other'];
const EMPTY_VALUES = {
  category: '',
  plate: '',
  make: '',
  model: '',
  locationDescription: '',
  coordinates: '',
  note: '',
};

export default function PhoneCaseDialog({ member, onClose }) {
  const { t } = useTranslation();
  const [openCase] = dispatchApi.useOpenBreakdownCaseMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const { id: memberNumber, displayName, phone, vehicles, membership } = member;
  const form = useForm({
    resolver: yupResolver(phoneCaseSchema),
    defaultValues: { ...EMPTY_VALUES, vehicleId: vehicles[0]?.id ?? '', phone: phone ?? '' },
  });

  const sendCase = ({ vehicleId, plate, make, model, coordinates, ...details }) =>
    openCase({
      ...details,
      ...parseCoordinates(coordinates),
      ...(vehicleId ? { vehicleId } : { vehicle: { plate, make, model } }),
      memberNumber,
      idempotencyKey,
    });

  return (
    <FormDialog
      form={form}
      title={t('console.dispatch.phoneCaseFor', { name: displayName })}
      submitLabel={t('console.dispatch.openCase')}
      onSubmit={sendCase}
      onClose={onClose}
    >
      <AlertBanner>{membership.status !== 'active' && t('common.errors.membership_required')}</AlertBanner>
      <div className="flex gap-3">
        <FormField name="category" as="select">
          <option value="">{t('console.choose')}</option>
          <TranslatedOptions values={CATEGORIES} keyPrefix="breakdown.categories" />
        </FormField>
        <FormField name="phone" type="tel" maxLength={40} />
      </div>
      <FormField name="vehicleId" as="select" label={t('console.fields.vehicle')}>
        {vehicles.map(vehicle => (
          <option
            key={vehicle.id}
            value={vehicle.id}
          >{`${vehicle.plate} · ${getVehicleName(vehicle)}`}</option>
        ))}
        <option value="">{t('console.dispatch.otherVehicle')}</option>
      </FormField>
      {!form.watch('vehicleId') && (
        <div className="flex gap-3">
          <FormField name="plate" maxLength={12} />
          <FormField name="make" maxLength={50} />
          <FormField name="model" maxLength={50} />
        </div>
      )}
      <FormField name="locationDescription" maxLength={200} hint={t('breakdown.form.descriptionHint')} />
      <FormField name="coordinates" hint={t('console.dispatch.coordinatesHint')} />
      <FormField name="note" as="textarea" rows={2} maxLength={500} />
    </FormDialog>
  );
}
