/**
 * ISO 4217 codes by their decimal digits, except that currencies whose small unit is out of use
 * have none. Stored amounts depend on this table, so a code never moves once released.
 */
const CODES_BY_DIGITS = {
  0: `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KHR KMF KPW KRW LAK LBP MGA
    MMK MNT PKR PYG RWF SOS SYP TZS UGX UYI UZS VND VUV XAF XOF XPF YER`,
  2: `AED AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BOV BRL BSD BTN BWP BYN
    BZD CAD CDF CHE CHF CHW CNY COU CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD
    FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG ILS INR JMD KES KGS KYD KZT LKR LRD
    LSL MAD MDL MKD MOP MRU MUR MVR MWK MXN MXV MYR MZN NAD NGN NIO NOK NPR NZD PAB
    PEN PGK PHP PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SRD SSP STN SVC
    SZL THB TJS TMT TOP TRY TTD TWD UAH USD USN UYU VED VES WST XAD XCD XCG ZAR ZMW
    ZWG`,
  3: `BHD JOD KWD LYD OMR TND`,
  4: `CLF UYW`,
};

const DIGITS = new Map(
  Object.entries(CODES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

export const CURRENCIES: readonly string[] = [...DIGITS.keys()].sort();

export function isCurrency(code: string): boolean {
  return DIGITS.has(code);
}

export function digitsOf(currency: string): number {
  return DIGITS.get(currency) ?? 2;
}
