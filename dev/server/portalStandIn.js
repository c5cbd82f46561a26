/** Stands in for the web portal. An account is `{login, password, identityId, locked?}`. */
export const createPortalStandIn = (accounts) => ({
  async verify({ login, password }) {
    const account = accounts.find((candidate) => candidate.login === login.toLowerCase());
    if (account?.password !== password) return { refusal: 'bad_credentials' };
    return account.locked ? { refusal: 'locked' } : { identityId: account.identityId };
  },

  async findAccount(identityId) {
    const account = accounts.find((candidate) => candidate.identityId === identityId);
    if (!account) return null;
    const { locked = false, passwordChangedAt = null } = account;
    return { locked, passwordChangedAt };
  },
});
