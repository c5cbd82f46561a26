import { isTelephone } from '@arnika/rules/booking';
import { differsFromPhone } from '../../utils/dates';
import { addressOf } from '../../utils/words';
import { Fact, Notice } from '../common';

export function DoctorAndPlace({ slot: { doctor, facility, consultationType }, callbackPhone }) {
  return (
    <>
      <Fact icon="person-outline" title={doctor.displayName} detail={doctor.specialty} />
      {isTelephone(consultationType) ? (
        <Fact
          icon="call-outline"
          title={`We will call ${callbackPhone ?? 'you'}`}
          detail={`From ${facility.name}, ${facility.city.name}`}
        />
      ) : (
        <Fact icon="location-outline" title={facility.name} detail={addressOf(facility)} />
      )}
    </>
  );
}

export function ZoneNote({ slot: { startAt, facility } }) {
  return (
    differsFromPhone(startAt, facility.timezone) && (
      <Notice
        icon="globe-outline"
        message={`Times are the clinic's, in ${facility.city.name}. Your phone is in another time zone.`}
      />
    )
  );
}
