const totalOf = (records) => records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/** The processor's own view of a visit's money: each charge, and the total that went back. */
export async function moneyOf({ database, processor }, visit) {
  const ids = (await database.Payment.findAll({ where: { appointmentId: visit.id } })).map(
    ({ id }) => id,
  );
  const charged = [...processor.checkouts].filter(
    ([id, { status }]) => ids.includes(id) && status === 'succeeded',
  );
  return {
    charges: charged.map(([, checkout]) => checkout.amountMinor),
    refunded: totalOf(
      [...processor.refunds.values()].filter(({ providerRef }) => ids.includes(providerRef)),
    ),
  };
}

/** Once the background work is done, every charge is kept for a visit that stands, or refunded once. */
export async function moneyFaults(clinic) {
  const { database, processor } = clinic;
  const faults = [];

  for (const [id, { status, amountMinor }] of processor.checkouts) {
    const refunded = totalOf(
      [...processor.refunds.values()].filter(({ providerRef }) => providerRef === id),
    );
    if (refunded > (status === 'succeeded' ? amountMinor : 0))
      faults.push(`Payment ${id} was refunded ${refunded} of ${amountMinor}`);
    if (!(await database.Payment.findByPk(id))) faults.push(`Checkout ${id} has no payment`);
  }

  for (const visit of await database.Appointment.findAll({ raw: true })) {
    const { charges, refunded } = await moneyOf(clinic, visit);
    const keptOnline = charges.reduce((sum, charge) => sum + charge, 0) - refunded;
    const owed = visit.status === 'cancelled' || visit.isWaived ? 0 : visit.priceMinor;
    const isRight =
      keptOnline <= Math.max(owed - visit.deskMinor, 0) &&
      visit.paidMinor === keptOnline + visit.deskMinor &&
      (owed === 0 || (visit.paymentStatus === 'paid') === visit.paidMinor >= owed);
    if (!isRight)
      faults.push(
        `Visit ${visit.id} owes ${owed} and says ${visit.paymentStatus}, with ${keptOnline} kept`,
      );
  }
  return faults;
}
