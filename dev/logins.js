// The demo portal's accounts. They work on the development stack and nowhere else.
export const TEST_LOGIN = { login: 'anna.demo', password: 'arnika-demo', identityId: 'demo-anna' };
export const LOCKED_LOGIN = {
  login: 'locked.demo',
  password: 'arnika-demo',
  identityId: 'demo-locked',
  locked: true,
};

export const DEV_CLINIC_API_KEY = 'development-only-clinic-api-key-0000';
