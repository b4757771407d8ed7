export default ['standard', 'smart', 'overdue', 'new', 'ended'].map(login => ({
  name: `home-${login}`,
  login,
}));
