export { amendDelivery, dateDeliveryToday, planDeliveryAmendment } from './amendDelivery';
export { amendOrder, planOrderAmendment } from './amendOrder';
