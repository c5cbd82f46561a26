import { SEARCH_WINDOW } from '@arnika/rules/booking';
import { after } from '@arnika/rules/time';
import { Op } from 'sequelize';
import { alphabeticalBy } from '../catalogue/alphabetical.js';

const distinct = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

/** A type is offered in the cities where it has had a slot, and in those that it names. */
export async function findTypesOffered(database, cityId) {
  const [types, rotas] = await Promise.all([
    database.ConsultationType.findAll({ order: ['mode'], raw: true }),
    database.Rota.findAll({
      attributes: ['consultationTypeId'],
      include: { association: 'facility', attributes: [], where: { cityId } },
      group: 'consultationTypeId',
      raw: true,
    }),
  ]);
  const withSlots = new Set(rotas.map((rota) => rota.consultationTypeId));
  return types
    .filter((type) => withSlots.has(type.id) || type.cityIds.includes(cityId))
    .sort(alphabeticalBy('specialty'));
}

/** Doctors with nothing free are listed too, since a patient may want to watch for one of them. */
export async function findFilterChoices(database, { cityId, typeId }, now) {
  const rotas = await database.Rota.findAll({
    where: { consultationTypeId: typeId, lastStartAt: { [Op.gt]: after(now, -SEARCH_WINDOW) } },
    include: ['doctor', { association: 'facility', where: { cityId }, include: 'city' }],
    raw: true,
    nest: true,
  });
  return {
    doctors: distinct(rotas.map((rota) => rota.doctor)).sort(alphabeticalBy('displayName')),
    facilities: distinct(rotas.map((rota) => rota.facility)).sort(alphabeticalBy('name')),
  };
}
