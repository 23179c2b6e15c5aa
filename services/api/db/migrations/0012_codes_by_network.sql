-- An address has one code for each network that asked, so that no other can replace it or use it up.
alter table sign_in_codes
  -- A keyed hash of the address and the network. Empty if that is not known.
  add network bytea not null default '',
  -- Wrong guesses from all other networks together. `guesses` counts those from its own.
  add outside_guesses int not null default 0,
  drop constraint sign_in_codes_pkey,
  add primary key (email, network);

update sign_in_codes set outside_guesses = guesses;
