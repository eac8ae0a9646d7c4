import attachments from './attachments.json';
import auth from './auth.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import dashboard from './dashboard.json';
import downloads from './downloads.json';
import inquiries from './inquiries.json';
import messaging from './messaging.json';
import orderForm from './orderForm.json';
import orders from './orders.json';
import products from './products.json';
import profile from './profile.json';
import shipments from './shipments.json';
import tracking from './tracking.json';

export const en = {
  attachments,
  auth,
  calendar,
  chat,
  common,
  dashboard,
  downloads,
  inquiries,
  messaging,
  orderForm,
  orders,
  products,
  profile,
  shipments,
  tracking,
};
