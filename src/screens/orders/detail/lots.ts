interface LotReference {
  lotNumber: string | null;
}

/** Ignores case, because a shipment's lot and a certificate's lot are typed separately. */
export function isSameLot(first: LotReference, second: LotReference): boolean {
  return !!first.lotNumber && first.lotNumber.toLowerCase() === second.lotNumber?.toLowerCase();
}
