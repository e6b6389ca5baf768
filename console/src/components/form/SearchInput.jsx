import { Search } from 'lucide-react';

export default function SearchInput({ label, onChange, ...inputProps }) {
  return (
    <div className="relative min-w-64 flex-1">
      <Search size={16} className="pointer-events-none absolute top-2.5 left-3 text-on-surface-variant" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        className="form-control pl-9"
        onChange={event => onChange(event.target.value)}
        {...inputProps}
      />
    </div>
  );
}
