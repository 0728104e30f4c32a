export interface WidgetPublisher {}
