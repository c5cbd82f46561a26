import { DataTypes } from 'sequelize';

// Sequelize writes into a column's definition, so each model needs a fresh one.
export const key = (type) => ({ type, primaryKey: true });

export const uuidKey = () => ({ ...key(DataTypes.UUID), defaultValue: DataTypes.UUIDV4 });

/** `refersTo(Slot, {doctor: Doctor})` lets a query include 'doctor' by the column `doctorId`. */
export function refersTo(model, targets) {
  for (const [as, target] of Object.entries(targets)) {
    model.belongsTo(target, { as, foreignKey: `${as}Id` });
  }
}
