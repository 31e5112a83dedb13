/** Thirteen digits for an organisation, and fifteen for a sole trader. */
export function isOgrn(ogrn: string): boolean {
  if (!/^([125]\d{12}|[34]\d{14})$/.test(ogrn)) return false;
  return (Number(ogrn.slice(0, -1)) % (ogrn.length - 2)) % 10 === Number(ogrn.at(-1));
}

function isKeyed(digits: string): boolean {
  const weighted = Array.from(digits, (digit, place) => Number(digit) * ([7, 1, 3][place % 3] ?? 0));
  return weighted.reduce((sum, each) => sum + each) % 10 === 0;
}

/** An account's check digit depends on its bank. A treasury account begins with 0, and is not keyed in this way. */
export function isAccountAt(bik: string, account: string): boolean {
  return account.startsWith('0') || isKeyed(bik.slice(-3) + account);
}

/** A bank's own account begins with 301. The treasury's does not, and is not keyed in this way. */
export function isCorrAccountOf(bik: string, account: string): boolean {
  return account.startsWith('40102') || (account.startsWith('301') && isKeyed(`0${bik.slice(4, 6)}${account}`));
}
