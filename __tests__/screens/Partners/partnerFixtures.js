export const TYRE_SHOP = {
  id: 'b1',
  partnerName: 'Reifen Huber',
  category: 'car',
  discountText: '10 % auf Service',
  address: 'Erdbergstraße 90, Wien',
  lat: 48.1995,
  lng: 16.401,
  openingHours: null,
};

export const CAFE = {
  ...TYRE_SHOP,
  id: 'b2',
  partnerName: 'Café Zichorie',
  category: 'food',
  discountText: 'Zweiter Kaffee gratis',
  lat: 48.196,
  lng: 16.395,
};

export const GRAZ_SPA = {
  ...TYRE_SHOP,
  id: 'b3',
  partnerName: 'Therme Quellgrund',
  category: 'leisure',
  address: 'Parkring 1, Graz',
  lat: 47.07,
  lng: 15.44,
};

export const TYRE_SHOP_DETAIL = {
  ...TYRE_SHOP,
  partnerBranchCount: 1,
  hours: { isOpen: null, nextChangeAt: null, days: [] },
};

export function createAlert(branch, enabled = true) {
  return { id: `alert-${branch.id}`, branchId: branch.id, enabled, lastFiredAt: null, branch };
}
