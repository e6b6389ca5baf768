-- The partial indexes hold only the rows that retention has yet to clear.
CREATE INDEX breakdown_cases_with_position ON breakdown_cases (ended_at)
  WHERE lat IS NOT NULL OR location_description IS NOT NULL;
CREATE INDEX abroad_cases_with_position ON abroad_cases (ended_at) WHERE lat IS NOT NULL;
CREATE INDEX staff_actions_with_position ON staff_actions (created_at)
  WHERE action = 'patrolMoved' AND detail IS NOT NULL;
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
