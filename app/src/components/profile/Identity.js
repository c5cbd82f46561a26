import { initialsOf } from '../../utils/words';
import { Disc, RowCard } from '../common';

export function Identity({ patient: { firstName, lastName, nationalIdMasked } }) {
  const name = `${firstName} ${lastName}`;
  return (
    <RowCard
      lead={<Disc tone="white" size={48} initials={initialsOf(name)} />}
      title={name}
      detail={`National ID ${nationalIdMasked}`}
    />
  );
}
