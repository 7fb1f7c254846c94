import type { RouteObject } from 'react-router';
import { Navigate } from 'react-router';
import { BooksPage } from '../features/books/BooksPage';
import { ChatPage } from '../features/chat/ChatPage';
import { GiftsPage } from '../features/gifts/GiftsPage';
import { RedemptionsPage } from '../features/gifts/RedemptionsPage';
import { OrderCasePage } from '../features/orders/OrderCasePage';
import { DisputesPage, OverduePage } from '../features/orders/OrderQueuePages';
import { PayoutsPage } from '../features/payouts/PayoutsPage';
import { ReviewsPage } from '../features/reviews/ReviewsPage';
import { StaffLogPage } from '../features/staffLog/StaffLogPage';
import { UsersPage } from '../features/users/UsersPage';
import { useTranslation } from '../i18n';
import { Notice } from '../ui';
import { Root } from './Root';

function PageError() {
  const { t } = useTranslation();
  return <Notice tone="danger">{t('common.pageFailed')}</Notice>;
}

const pageRoutes: RouteObject[] = [
  { path: 'reviews/:reviewId?', Component: ReviewsPage },
  { path: 'disputes', Component: DisputesPage },
  { path: 'overdue', Component: OverduePage },
  { path: 'orders/:orderId', Component: OrderCasePage },
  { path: 'payouts', Component: PayoutsPage },
  { path: 'books/:reportId?', Component: BooksPage },
  { path: 'chat/:userId?', Component: ChatPage },
  { path: 'gifts/:giftId?', Component: GiftsPage },
  { path: 'redemptions', Component: RedemptionsPage },
  { path: 'users/:userId?', Component: UsersPage },
  { path: 'staffLog', Component: StaffLogPage },
  { path: '*', element: <Navigate to="/reviews" replace /> },
];

export const routes: RouteObject[] = [
  { Component: Root, children: [{ ErrorBoundary: PageError, children: pageRoutes }] },
];
