export const DEMO_LOGINS = {
  customer: { email: 'customer@example.test', displayName: 'Nora Lindqvist' },
  owner: { email: 'owner@example.test', displayName: 'Imogen Achebe' },
  staff: { email: 'staff@example.test', displayName: 'Theo Marchetti' },
};
