/** Waits for Android's Chrome to hand over the code from an SMS, which it does once the user agrees. Others give nothing. */
export async function readSmsCode(signal: AbortSignal): Promise<string | undefined> {
  if (!('OTPCredential' in window)) return undefined;
  const request = { otp: { transport: ['sms'] }, signal };
  const credential = await navigator.credentials.get(request).catch(() => null);
  return (credential as { code?: string } | null)?.code;
}
