schemas:
  OpeningState:
    type: object
    required: [isOpen, nextChangeAt]
    properties:
      isOpen: { type: boolean, nullable: true, description: Null when the hours are unknown. }
      nextChangeAt:
        type: string
        format: date-time
        nullable: true
        description: Null when nothing changes within 8 days.
  OpeningHours:
    allOf:
      - $ref: '#/components/schemas/OpeningState'
      - type: object
        required: [days]
        properties:
          days:
            description: Seven days from today in Vienna. Empty when the hours are unknown.
            type: array
            items: { $ref: '#/components/schemas/OpeningDay' }
  OpeningDay:
    type: object
    required: [date, isHoliday, intervals]
    properties:
      date: { type: string, format: date }
      isHoliday: { type: boolean }
      intervals:
        type: array
        items:
          type: object
          required: [from, to, isUnknown]
          properties:
            from: { type: string, description: 'HH:mm in Vienna' }
            to: { type: string, description: 'HH:mm in Vienna, at most 24:00' }
            isUnknown: { type: boolean, description: 'Possibly open, as in "by appointment".' }
