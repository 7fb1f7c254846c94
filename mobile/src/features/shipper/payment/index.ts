export { usePayment } from './model/usePayment';
export { usePaymentSheet } from './model/usePaymentSheet';
export { PaymentNotice } from './ui/PaymentNotice';
export { PaymentSheet } from './ui/PaymentSheet';
