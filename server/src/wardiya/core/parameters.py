"""Lists as single parameters, so that a statement is compiled once for any number of rows."""

from typing import Any

from sqlalchemy import BindParameter, TableValuedAlias, bindparam, column, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

ItemType = type[TypeEngine[Any]]


def bind_array(name: str, item_type: ItemType) -> BindParameter[Any]:
    return bindparam(name, type_=ARRAY(item_type, dimensions=1))


def bind_rows(**column_types: ItemType) -> TableValuedAlias:
    """Return a table whose column `name` is filled from the list in the parameter `names`."""
    arrays = (bind_array(f"{name}s", item_type) for name, item_type in column_types.items())
    columns = (column(name, item_type) for name, item_type in column_types.items())
    return func.unnest(*arrays).table_valued(*columns).render_derived()
