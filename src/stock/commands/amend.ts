export { amendDelivery, planDeliveryAmendment } from './amendDelivery';
export { amendOrder, planOrderAmendment } from './amendOrder';
