const NotificationsSection = () => null

export default NotificationsSection
