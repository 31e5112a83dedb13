export const saferAccounts = [
  `alter table users alter email drop not null, alter email drop default`,
  `update users set email = null where email = ''`,
];
