// A PAYMENT_MODULE whose processor is the stand-in inside the stress run, reached on loopback.
const remotely = (name) => async (request) => {
  const response = await fetch(`${process.env.PROCESSOR_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(`The processor answered ${response.status}`);
  return (await response.json()).answer;
};

export default Object.fromEntries(
  ['createCheckout', 'getStatus', 'cancelCheckout', 'refund'].map((name) => [name, remotely(name)]),
);
