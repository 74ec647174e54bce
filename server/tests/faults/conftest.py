import pytest

from karwan.rules import Role
from tests.access import ACCESS
from tests.faults.valid_values import create_valid_values


@pytest.fixture
def send_fields(factory, kabul, clients):
    """Send a request that is valid apart from `fields`, as a role that may call `route`."""

    async def send_request(route, **fields):
        method, path = route.split()
        values = await create_valid_values(factory, kabul, clients, route)
        client = clients[Role.MANAGER if Role.MANAGER in ACCESS[route].roles else Role.ADMIN]
        # A route ignores the fields that it does not declare.
        body = {name: values[name] for name in values if name not in ("file", "tracking_token")}
        return await client.request(method, path.format(**values), json=body | fields)

    return send_request
