export { useHasUnreadReply } from './model/unreadReplies';
export { SupportReplyNotice } from './ui/SupportReplyNotice';
